/** Opens this app's page in the system settings, where a denied permission can be granted. */
export { openSettings } from 'expo-linking';

export const canOpenSettings = true;
