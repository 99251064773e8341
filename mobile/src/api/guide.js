import { http } from './http';

export const getPlaces = () => http.getPublic('/places');
export const getNews = () => http.getPublic('/news');
export const getShowTimes = () => http.getPublic('/show-times');
export const getWaitTimes = () => http.getPublic('/wait-times');
