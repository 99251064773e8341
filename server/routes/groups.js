import { idSchema } from '../../core/schemas/common.js';
import { groupChangeSchema, groupSchema } from '../../core/schemas/queue.js';
import * as groups from '../controllers/groups.js';

export default [
  {
    call: 'GET /groups',
    summary: "The guest's boarding groups, by date",
    access: 'guest',
    handle: groups.list,
  },
  { call: 'GET /groups/:id', summary: 'One boarding group', access: 'guest', handle: groups.show },
  {
    call: 'POST /groups',
    summary: 'Make a boarding group from tickets for one date',
    access: 'guest',
    body: groupSchema,
    status: 201,
    handle: groups.create,
  },
  {
    call: 'PUT /groups/:id',
    summary: 'Rename a group, or change its members while it has no active reservation',
    access: 'guest',
    body: groupChangeSchema,
    handle: groups.change,
  },
  {
    call: 'PUT /groups',
    summary: 'Change the group that the body names by its id',
    access: 'guest',
    body: groupChangeSchema.extend({ id: idSchema }),
    handle: groups.change,
  },
  {
    call: 'DELETE /groups/:id',
    summary: 'Delete a group that has no active reservation',
    access: 'guest',
    handle: groups.remove,
  },
];
