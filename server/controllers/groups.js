import { groupRecord } from '../models/Group.js';
import { changeGroup, createGroup, deleteGroup, groupsOf, ownGroup } from '../services/groups.js';

export const list = async ({ userId }) => (await groupsOf(userId)).map(groupRecord);

export const show = async ({ userId, params }) => groupRecord(await ownGroup(userId, params.id));

export const create = async ({ userId, body }) => groupRecord(await createGroup(userId, body));

export const change = async ({ userId, params, body }) =>
  groupRecord(await changeGroup(userId, { ...body, ...params }));

export const remove = ({ userId, params }) => deleteGroup(userId, params.id);
