import { Camera } from 'expo-camera';
import { mapPermissionResponse } from '../permissions';
import type { Permission } from '../types';

export const cameraPermission: Permission = {
  getStatus: () => Camera.getCameraPermissionsAsync().then(mapPermissionResponse),
  request: () => Camera.requestCameraPermissionsAsync().then(mapPermissionResponse),
};

export async function preloadScanner(): Promise<void> {
  // The QR decoder is part of the native binary.
}
