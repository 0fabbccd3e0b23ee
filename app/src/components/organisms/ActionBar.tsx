import type { ReactElement } from 'react';
import { type Action, Button } from '../atoms/Button';
import { Column, Row } from '../atoms/Layout';

export type Actions = (Action | false | null | undefined)[];

/** Two fit across a small phone in words; of more, the first has its own row. */
export function ActionBar({ actions }: { actions: Actions }): ReactElement {
  const [main, ...others] = actions.filter(action => !!action);
  const stacked = others.length > 1;
  return (
    <Column gap="sm">
      {main && stacked && <Button {...main} />}
      <Row align="stretch">
        {main && !stacked && <Button {...main} grow />}
        {others.map(action => (
          <Button key={action.label} variant="secondary" grow {...action} />
        ))}
      </Row>
    </Column>
  );
}
