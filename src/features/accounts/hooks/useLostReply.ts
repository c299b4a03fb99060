import {useRef} from 'react';
import type {ErrorCode} from '@vereda/domain/wire/errors';
import {codeOf, Fault} from '@core/Fault';

/**
 * The server may have done the work of a try whose reply never came, and then it refuses
 * the next. So after such a try, that refusal stands only if `asIfDone` is refused too.
 */
export function useLostReply(refusalOnceDone: ErrorCode) {
  const mayBeDone = useRef(false);

  return (send: () => Promise<unknown>, asIfDone: () => Promise<unknown>) =>
    send().catch(error => {
      mayBeDone.current ||= error instanceof Fault;
      if (!mayBeDone.current || codeOf(error) !== refusalOnceDone) {
        throw error;
      }
      return asIfDone().catch(next => {
        throw next instanceof Fault ? next : error;
      });
    });
}
