/** In a browser the helper lists the devices, and there is nothing to ask for. */
export async function requestBluetoothAccess(): Promise<void> {}
