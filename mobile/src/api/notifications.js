import { http } from './http';

export const getInbox = () => http.get('/notifications');
export const deleteFromInbox = (id) => http.delete(`/notifications/${encodeURIComponent(id)}`);
export const postTestNews = () => http.post('/demo/test-news', {});
