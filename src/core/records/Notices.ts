import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Vault} from '../vault/Vault';

/** What happened to the user's records behind their back. */
export type Notice =
  'visitReassigned' | 'editSuperseded' | 'workErased' | 'vaultDamaged';

interface State {
  unread: Notice[];
  /** Whom each concerns. By id, so that no name outlasts its applicant. */
  applicantIds: Partial<Record<Notice, string[]>>;
}

const including = <Value>(list: Value[] = [], value?: Value) =>
  !value || list.includes(value) ? list : [...list, value];

/** Notices stay, across restarts too, until the user dismisses them. */
export class Notices {
  readonly state: StoreApi<State>;

  constructor(private readonly vault: Vault) {
    this.state = createStore<State>(() => ({
      unread: vault.get('notices') ?? [],
      applicantIds: vault.get('noticeApplicants') ?? {},
    }));
  }

  add(notice: Notice, applicantId?: string) {
    const {unread, applicantIds} = this.state.getState();
    this.save({
      unread: including(unread, notice),
      applicantIds: {
        ...applicantIds,
        [notice]: including(applicantIds[notice], applicantId),
      },
    });
  }

  dismiss(notice: Notice) {
    const {unread, applicantIds} = this.state.getState();
    this.save({
      unread: unread.filter(other => other !== notice),
      applicantIds: {...applicantIds, [notice]: undefined},
    });
  }

  private save(state: State) {
    this.vault.set('noticeApplicants', state.applicantIds);
    this.vault.set('notices', state.unread);
    this.state.setState(state);
  }
}
