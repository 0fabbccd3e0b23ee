import type { ReactElement } from 'react';
import { type Action, Button } from '../atoms/Button';
import { Row } from '../atoms/Layout';

export type Actions = (Action | false | null | undefined)[];

/** The first action is the wide one; later ones with an icon are squares. */
export function ActionBar({ actions }: { actions: Actions }): ReactElement {
  const [main, ...others] = actions.filter(action => !!action);
  return (
    <Row align="stretch">
      {main && <Button {...main} grow />}
      {others.map(action => (
        <Button
          key={action.label}
          variant="secondary"
          iconOnly={!!action.icon}
          grow={!action.icon}
          {...action}
        />
      ))}
    </Row>
  );
}
