import { http } from './http';

export const getItineraries = () => http.get('/itineraries');
export const postItinerary = (request) => http.post('/itineraries', request);
export const putItinerary = (change) => http.put('/itineraries', change);
