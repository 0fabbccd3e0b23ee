import type { ReactElement } from 'react';
import { ConfirmDialog, ReasonDialog } from '../../components';

interface ActDialogProps {
  visible: boolean;
  /** Its title, and the button that does it. */
  label: string;
  message: string;
  needsReason?: boolean;
  danger?: boolean;
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
}

/** Says what an officer's act will do, before it is done. */
export function ActDialog({
  label,
  needsReason,
  onConfirm,
  ...dialog
}: ActDialogProps): ReactElement {
  const shared = { ...dialog, title: label, confirmLabel: label };
  return needsReason ? (
    <ReasonDialog {...shared} onConfirm={onConfirm} />
  ) : (
    <ConfirmDialog {...shared} onConfirm={() => onConfirm('')} />
  );
}
