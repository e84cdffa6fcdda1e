import '@/locales/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getPreferences } from '@/features/preferences/preferences';

import { SyncRow } from './sync-row';
import { useSyncState } from './sync-state';

if (Platform.OS === 'ios') {
  it('turns sync on and tells how it went', () => {
    render(<SyncRow />);
    expect(screen.getByTestId('sync-toggle')).not.toBeChecked();
    fireEvent.press(screen.getByTestId('sync-toggle'));
    expect(getPreferences().syncEnabled).toBe(true);
    act(() => useSyncState.setState({ outcome: { syncedAt: Date.now() } }));
    expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
    act(() => useSyncState.setState({ outcome: { trouble: 'full' } }));
    expect(screen.getByRole('alert')).toHaveTextContent(/is full/);
  });
} else {
  it('is off, with the reason', () => {
    render(<SyncRow />);
    expect(screen.getByTestId('sync-toggle')).toBeDisabled();
    expect(screen.getByText(/only on iPhone and iPad/)).toBeOnTheScreen();
  });
}
