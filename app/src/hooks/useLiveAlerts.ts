import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { localChannel } from '../services/push/localChannel';
import type { PushedAlert, PushMessage } from '../services/push/pushChannel';
import { createSocketChannel } from '../services/push/socketChannel';
import { useAppSelector } from '../store';
import { refreshAlerts } from './api/alertRefresh';

const POLL_MS = 30_000;

/** Keeps alerts fresh, and reports those that the user asked to hear of. */
export function useLiveAlerts(
  announce: (alerts: PushedAlert[], test: boolean) => void
): void {
  const token = useAppSelector(state => state.session?.token);
  const { serverUrl, language } = useAppSelector(state => state.settings);

  const receive = useEffectEvent((message: PushMessage) => {
    if (message.type === 'changed') refreshAlerts();
    else announce(message.items, message.test);
  });
  useEffect(() => {
    if (!token) return;
    const stops = [
      localChannel,
      createSocketChannel(serverUrl, language),
    ].flatMap(channel => [
      channel.onMessage(message => receive(message)),
      channel.register(token),
    ]);
    return () => stops.forEach(stop => stop());
  }, [token, serverUrl, language]);

  // For networks that let no socket through.
  useEffect(() => {
    const poll = setInterval(() => {
      if (focusManager.isFocused()) refreshAlerts();
    }, POLL_MS);
    return () => clearInterval(poll);
  }, []);
}
