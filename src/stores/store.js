import {getEnv, getRoot, types} from 'mobx-state-tree';

/** A model that reaches other stores through `root`, and the outside through `env`. */
export const store = (name, properties = {}) =>
  types
    .model(name, properties)
    .views(self => ({
      get root() {
        return getRoot(self);
      },
      /** `{device, ai, reporter, ads, navigator}` */
      get env() {
        return getEnv(self);
      },
    }))
    .actions(self => ({
      update(changes) {
        Object.assign(self, changes);
      },
    }));
