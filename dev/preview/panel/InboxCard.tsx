import type {ReceivedMail} from '../../standIns/mail';
import {Card} from './controls';
import {inTown} from './useTownTime';

export function InboxCard({mail}: {mail: ReceivedMail[]}) {
  return (
    <Card
      icon="envelope"
      title="Mail inbox"
      aside={mail.length > 0 && <span className="count">{mail.length}</span>}>
      {mail.length === 0 && (
        <p>Invitations and password reset codes arrive here.</p>
      )}
      {mail.map(({to, subject, text, receivedAt}, index) => (
        <details
          key={`${receivedAt} ${to}`}
          className="mail"
          open={index === 0}>
          <summary>
            <b>{subject}</b>
            <small>
              To {to.join(', ')} · {inTown(receivedAt).format('h:mm A')}
            </small>
          </summary>
          <pre>{text.trim()}</pre>
        </details>
      ))}
    </Card>
  );
}
