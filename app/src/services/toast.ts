import { store } from '../store';
import { toastSlice } from '../store/toast';
import type { Tone } from '../theme';

export function showToast(message: string, tone: Tone = 'good'): void {
  store.dispatch(toastSlice.actions.shown({ message, tone }));
}

export function hideToast(): void {
  store.dispatch(toastSlice.actions.hidden());
}
