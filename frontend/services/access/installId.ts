import { bytesToHex, deriveDeviceCode } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';

const INSTALL_ID_KEY = 'installId';
const SECRET_BYTE_COUNT = 32;

/** Returns 256 random bits as hex. */
export function createSecret({ platform }: FieldContext): string {
  return bytesToHex(platform.system.getRandomBytes(SECRET_BYTE_COUNT));
}

async function createInstallId(context: FieldContext): Promise<string> {
  const installId = createSecret(context);
  await context.platform.secretStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

/** Returns the device's secret, and creates it on the first start. */
export async function getInstallId(context: FieldContext): Promise<string> {
  return (await context.platform.secretStorage.getItem(INSTALL_ID_KEY)) ?? createInstallId(context);
}

export async function loadDeviceCode(context: FieldContext): Promise<void> {
  context.store.setState({ deviceCode: deriveDeviceCode(await getInstallId(context)) });
}

/** Gives the device a new, unregistered code. */
export async function replaceInstallId(context: FieldContext): Promise<void> {
  await createInstallId(context);
  await loadDeviceCode(context);
}
