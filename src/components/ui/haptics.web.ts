// A computer has nothing to vibrate.
export function tapHaptic(): void {}

export function selectionHaptic(): void {}
