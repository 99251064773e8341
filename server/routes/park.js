import * as park from '../controllers/park.js';

export default [
  { call: 'GET /park', summary: 'The park and its clock', access: 'public', handle: park.showPark },
  {
    call: 'GET /park-days',
    summary: 'Opening hours, from today',
    access: 'public',
    handle: park.listParkDays,
  },
];
