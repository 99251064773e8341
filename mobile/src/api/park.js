import { http } from './http';

export const getHealth = () => http.getPublic('/health', { timeoutMs: 5000 });
export const getPark = () => http.getPublic('/park');
export const getParkDays = () => http.getPublic('/park-days');
