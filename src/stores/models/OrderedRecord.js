import {types} from 'mobx-state-tree';

export const OrderedRecord = types.model('OrderedRecord', {
  id: types.refinement(types.identifier, id => /^[a-z\d-]{1,64}$/i.test(id)),
  order: types.integer,
});
