import { getSession } from '../access/session';
import type { FieldContext } from '../fieldContext';
import { loadRemotePhoto } from './remotePhoto';
import type { LoadedImage } from './types';

/** Uses the file at `localPath`, or the server's route `remotePath` when this device has no copy. */
export async function loadPhoto(
  context: FieldContext,
  localPath: string | null,
  remotePath: string,
): Promise<LoadedImage> {
  if (localPath)
    return { source: { uri: await context.platform.photoStorage.getDisplayUri(localPath) } };
  const session = await getSession(context);
  if (!session) throw new Error(`Loading remotePath "${remotePath}" requires a session`);
  return loadRemotePhoto(context.platform, remotePath, session.token);
}
