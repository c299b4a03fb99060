import {createRoot} from 'react-dom/client';
import {NARROW_WINDOW, PHONES} from './layout';

const query = new URLSearchParams(window.location.search);
const root = createRoot(document.getElementById('root') ?? document.body);
const isNarrow = window.matchMedia(NARROW_WINDOW).matches;
const phone = query.get('phone') ?? (isNarrow ? PHONES[0] : undefined);

if (phone === undefined) {
  void import('./panel/Workbench').then(({Workbench}) =>
    root.render(<Workbench />),
  );
} else if (query.has('off')) {
  root.render(
    <main className="switched-off">
      <p>This phone is now open in another tab.</p>
      <a href={`?${new URLSearchParams({phone})}`}>Use it here instead</a>
    </main>,
  );
} else {
  void import('./phone').then(({startPhone}) => startPhone(phone, root));
}
