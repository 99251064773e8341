import { http } from './http';

export const getPlaces = () => http.getPublic('/places');
export const getPlace = (id) => http.getPublic(`/places/${encodeURIComponent(id)}`);
export const getNews = () => http.getPublic('/news');
export const getShowTimes = () => http.getPublic('/show-times');
export const getWaitTimes = () => http.getPublic('/wait-times');
