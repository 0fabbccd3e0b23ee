import {
  LIVE_PATH,
  type LiveAuth,
  type LiveMessages,
} from '@mining-permits/contract/live';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { MINUTE_MS, parseInstant } from '@mining-permits/contract/time';
import { and, desc, gte } from 'drizzle-orm';
import { Server, type Socket } from 'socket.io';
import { alerts } from '../../db/tables/surveillance';
import type { Api } from '../../http/api';
import { loggable } from '../../http/errors';
import { Refusal } from '../../refusal';
import type { Actor, Services } from '../../services';
import { coversDistrict, whereDistrict } from '../district';
import { RULES } from '../rules/index';
import { NEWS_CHANNEL, type News } from './news';
import {
  alertsById,
  presentAlert,
  selectAlerts,
  type AlertView,
} from './present';

type Line = Socket<object, LiveMessages>;

/** In a flood, news is gathered for this long, and only its newest is sent whole. */
const GATHER_MS = 100;
const ALERTS_A_MESSAGE = 200;
/** An alert's time is set before its commit, so a catch-up starts this far back. */
const OVERLAP_MS = 5000;
const RECHECK_MS = MINUTE_MS / 2;
const MAX_HANDSHAKE_BYTES = 4096;

const authOf = (line: Line): Partial<LiveAuth> => line.handshake.auth;

/** Pushes alerts to officers, from whichever process took the event. */
export async function serveLiveAlerts(
  api: Api,
  { store, clock }: Services
): Promise<void> {
  const io = new Server<object, LiveMessages>(api.server, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_HANDSHAKE_BYTES,
  });
  const lines = (): Line[] => [...io.sockets.sockets.values()];
  const report = (error: unknown): void =>
    api.log.error({ fault: loggable(error) }, 'live alerts failed');

  /** Asked again before each message, so a sign-out or suspension takes effect. */
  async function officerOn(line: Line): Promise<Actor | null> {
    const actor = await api
      .actorFor(String(authOf(line).token))
      .catch((error: unknown) => {
        if (error instanceof Refusal) return null;
        throw error;
      });
    if (actor?.status === 'active' && hasRole(actor, OFFICERS)) return actor;
    line.disconnect();
    return null;
  }

  function send(line: Line, officer: Actor, views: AlertView[]): void {
    const language = authOf(line).language === 'hi' ? 'hi' : 'en';
    const wanted = views.filter(
      ({ alert }) =>
        coversDistrict(officer, alert.district) &&
        ['all', RULES[alert.kind].severity].includes(officer.alertNotice)
    );
    line.emit('alerts', {
      items: wanted.map(view => presentAlert(view, language)),
      at: clock().toISOString(),
    });
  }

  async function catchUp(line: Line, since: Date | null): Promise<void> {
    const officer = await officerOn(line);
    if (!officer) return;
    const missed = since
      ? await selectAlerts(store.db)
          .where(
            and(
              gte(alerts.createdAt, new Date(+since - OVERLAP_MS)),
              whereDistrict(alerts.district, officer)
            )
          )
          .orderBy(desc(alerts.createdAt))
          .limit(ALERTS_A_MESSAGE)
      : [];
    send(line, officer, missed.reverse());
    if (since) line.emit('changed');
  }

  async function spread(gathered: News[]): Promise<void> {
    const districts = [
      ...new Set(
        gathered.flatMap(news => news.alerts.map(([, district]) => district))
      ),
    ];
    const raised = gathered.flatMap(news =>
      news.what === 'raised' ? news.alerts.map(([id]) => id) : []
    );
    const views = await alertsById(store.db, raised.slice(-ALERTS_A_MESSAGE));
    await Promise.all(
      lines().map(async line => {
        const officer = await officerOn(line);
        if (
          !officer ||
          !districts.some(district => coversDistrict(officer, district))
        )
          return;
        if (views.length > 0) send(line, officer, views);
        line.emit('changed');
      })
    );
  }

  const waiting: News[] = [];
  let spreading = false;
  let heardAt = clock();
  async function drain(): Promise<void> {
    spreading = true;
    while (waiting.length > 0) {
      await spread(waiting.splice(0)).catch(report);
      await new Promise(resolve => setTimeout(resolve, GATHER_MS));
    }
    spreading = false;
  }

  await store.listen(NEWS_CHANNEL, {
    onMessage(payload) {
      heardAt = clock();
      if (io.sockets.sockets.size === 0) return;
      waiting.push(JSON.parse(payload) as News);
      if (!spreading) void drain();
    },
    onResume: () =>
      lines().forEach(line => void catchUp(line, heardAt).catch(report)),
  });
  io.use((line, next) => {
    officerOn(line).then(
      officer => next(officer ? undefined : new Error('signed_out')),
      () => next(new Error('unavailable'))
    );
  });
  io.on(
    'connection',
    line =>
      void catchUp(line, parseInstant(String(authOf(line).since))).catch(report)
  );

  const recheck = setInterval(
    () => void Promise.all(lines().map(officerOn)).catch(report),
    RECHECK_MS
  );
  api.addHook('preClose', async () => {
    clearInterval(recheck);
    // Closing the transport, not the socket, lets the app reconnect by itself.
    io.engine.close();
  });
}
