import type { Role } from '@mining-permits/contract/roles';
import {
  type ComponentType,
  createElement,
  lazy,
  type ReactElement,
} from 'react';
import { unanswered } from '../api/errors';
import type { IconName } from '../components';
import type { TextKey } from '../i18n';
import type { Tone } from '../theme';
import type { ScreenName, Target } from './params';

interface ForRoles {
  roles: readonly Role[];
}

export interface ScreenEntry extends ForRoles {
  /** Its URL, such as `permits/:id`. Other params go in the query. */
  path: string;
  component: ComponentType;
  /** Also open to a user who has no role yet, or awaits approval. */
  beforeApproval?: true;
  /** For a tab's screen: the count that lights the tab's dot. */
  attention?: string;
}

/** A tile on Home, or a row under More. */
export interface Shortcut extends ForRoles {
  label: TextKey;
  icon: IconName;
  to: Target;
  /** Names a count of `GET /home` to show beside it. */
  count?: string;
  /** Offered only by a demo server. */
  demoOnly?: true;
}

export interface CountTile extends Shortcut {
  count: string;
  tone?: Tone;
  /** Heads Home while the count is above zero. It is given `{{count}}`. */
  banner?: TextKey;
}

export interface Part extends ForRoles {
  component: ComponentType;
}

/** All that one area adds to the app. */
export interface Area {
  screens: Partial<Record<ScreenName, ScreenEntry>>;
  more?: Shortcut[];
  /** Rows of Profile and Settings, for what the user owns. */
  profile?: Shortcut[];
  /** Home shows three, in the order of the areas, leaving out zeros first. */
  counts?: CountTile[];
  tiles?: Shortcut[];
  /** Home's recent cards. */
  sections?: Part[];
  /** Mounted, unseen, for as long as the user is signed in and active. */
  listeners?: Part[];
}

/** Components of a module that is fetched when the first is shown. */
export function lazyParts<Module>(
  load: () => Promise<Module>
): (name: keyof Module) => ComponentType {
  return name => {
    const attempt = (): ComponentType =>
      lazy(async () => {
        try {
          return { default: (await load())[name] as ComponentType };
        } catch (error) {
          console.warn(error);
          // React keeps a failed load for good, so a retry needs a new one.
          throw Object.assign(unanswered('offline'), {
            beforeRetry: () => (current = attempt()),
          });
        }
      });
    let current = attempt();
    return (props: object): ReactElement => createElement(current, props);
  };
}
