import { http } from './http';

const SLOW_MS = 90_000;

export const getSelfie = () => http.get('/selfie');
export const deleteSelfie = () => http.delete('/selfie');
export const getMedia = () => http.get('/media');
export const getPhotoPasses = () => http.get('/photo-passes');
export const originalPath = (id) => `/api/media/${encodeURIComponent(id)}/full`;
export const postDemoCapture = (kind) =>
  http.post('/demo/ride-camera', { kind }, { timeoutMs: SLOW_MS });

export function postSelfie(image, consentVersion) {
  const form = new FormData();
  form.append('consent', 'true');
  form.append('consentVersion', consentVersion);
  form.append('image', image);
  return http.post('/selfie', form, { timeoutMs: SLOW_MS });
}
