import { http } from './http';

export const postSignIn = (credentials) => http.post('/auth/login', credentials, { signed: false });
export const postRegistration = (form) => http.post('/auth/register', form, { signed: false });
export const postSignOut = (token) =>
  http.post('/auth/logout', {}, { signed: false, headers: { Authorization: `Bearer ${token}` } });
export const getProfile = () => http.get('/me');
export const patchProfile = (changes) => http.patch('/me', changes);
export const deleteProfile = () => http.delete('/me');
export const postPasswordChange = (form) => http.post('/auth/password', form);
export const postPasswordReset = (form) => http.post('/auth/reset', form, { signed: false });
