/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Or else a browser scrolls a sheet's host to reach what is still sliding in. */
[role='dialog'] > *,
:has(> [role='dialog']),
:has(> .map) + :last-child {
  overflow: clip !important;
}

.signature-pad {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
  touch-action: none;
}

.system-banner {
  position: fixed;
  inset: 52px 12px auto;
  z-index: 10000;
  max-width: 420px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 18px;
  background: #1f2937;
  box-shadow: 0 12px 32px #11182755;
  color: #fff;
  font-size: 13px;
  line-height: 18px;
  pointer-events: none;
  animation: system-banner 4s both;

  &::before {
    content: attr(data-title);
    font-weight: 600;
  }

  &::after {
    content: attr(data-body);
    display: block;
    max-height: 72px;
    overflow: hidden;
    overflow-wrap: anywhere;
    color: #d1d5db;
  }
}

@keyframes system-banner {
  0%,
  100% {
    translate: 0 calc(-100% - 96px);
  }
  7%,
  93% {
    translate: 0;
  }
}

.viewfinder {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto auto / minmax(0, 1fr);
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 52px 0 40px;
  border: 0;
  background: #000;
  color: #fff;
  font-size: 14px;
  text-align: center;

  p {
    margin: 0 16px;
    color: #d1d5db;
  }

  img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  button,
  label {
    position: relative;
    padding: 14px 12px;
    border: 0;
    border-radius: 999px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }

  [aria-pressed='true'] {
    background: #1f2937;
    color: #fcd34d;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }

  label:has(:focus-visible) {
    outline: 2px solid #fff;
  }

  .viewfinder-actions {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    place-items: center;
  }

  .viewfinder-shutter {
    width: 72px;
    height: 72px;
    border: 4px solid #fff;
    background: #fff;
    box-shadow: inset 0 0 0 3px #000;

    &:active {
      box-shadow: inset 0 0 0 7px #000;
    }
  }
}
