import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Slot} from '../vault/Vault';

/** What happened to the user's records behind their back. */
export type Notice =
  'visitReassigned' | 'editSuperseded' | 'workErased' | 'vaultDamaged';

/** Notices stay, across restarts too, until the user dismisses them. */
export class Notices {
  readonly state: StoreApi<{unread: Notice[]}>;

  constructor(private readonly slot: Slot<Notice[]>) {
    this.state = createStore(() => ({unread: slot.get() ?? []}));
  }

  add(notice: Notice) {
    this.save([...new Set([...this.state.getState().unread, notice])]);
  }

  dismiss(notice: Notice) {
    this.save(this.state.getState().unread.filter(unread => unread !== notice));
  }

  private save(unread: Notice[]) {
    this.slot.set(unread);
    this.state.setState({unread});
  }
}
