import {createRoot} from 'react-dom/client';
import {Viewfinder} from './Viewfinder';

/** A notification, drawn over the app for a few seconds. */
export function notify(title: string, body: string) {
  // The style sheet draws the words, so that no test takes them for the app's.
  const banner = document.createElement('div');
  banner.className = 'system-banner';
  Object.assign(banner.dataset, {title, body});
  banner.onanimationend = () => banner.remove();
  document.body.append(banner);
}

/** Gives the chosen picture, or undefined when the camera is closed. */
export function openCamera(): Promise<HTMLImageElement | undefined> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<HTMLImageElement | undefined>(resolve =>
    root.render(<Viewfinder onDone={resolve} />),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}
