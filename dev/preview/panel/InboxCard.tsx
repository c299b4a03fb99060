import {useState} from 'react';
import type {ReceivedMail} from '../../standIns/mail';
import {Card} from './controls';
import {inTown} from './useTownTime';

function reveal(message: HTMLElement | null) {
  message?.scrollIntoView({block: 'nearest', behavior: 'smooth'});
}

export function InboxCard({mail}: {mail: ReceivedMail[]}) {
  const [earlierCount] = useState(mail.length);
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
          ref={index === 0 && mail.length > earlierCount ? reveal : undefined}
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
