.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  background: #eef2e6;
  user-select: none;

  > div > :is(canvas, svg) {
    position: absolute;
    width: 100%;
    height: 100%;
  }

  > div > canvas {
    cursor: grab;
    touch-action: none;

    &:active {
      cursor: grabbing;
    }
  }

  > div > svg {
    fill: none;
    stroke-width: 4;
    stroke-linecap: round;
    stroke-linejoin: round;
    pointer-events: none;
  }

  .map-marker {
    position: absolute;
    display: flex;
    width: max-content;
    padding: 0;
    border: 0;
    background: none;
    translate: -50% -50%;
    cursor: pointer;
  }

  div.map-marker,
  div.map-marker * {
    pointer-events: none;
  }

  /* A mouse cannot pinch. A phone's map has no such buttons, so they keep out of sight. */
  .map-zoom {
    position: absolute;
    left: 8px;
    display: grid;
    overflow: hidden;
    border-radius: 8px;
    box-shadow: 0 1px 4px #1118274d;
    translate: 0 -50%;
    opacity: 0;
    transition: opacity 0.15s;

    button {
      width: 28px;
      height: 28px;
      padding: 0;
      border: 0;
      background: #fff;
      color: #374151;
      font-size: 18px;
      cursor: pointer;

      &::before {
        content: '+';
      }

      + button::before {
        content: '−';
      }
    }
  }

  &:hover .map-zoom,
  .map-zoom:focus-within {
    opacity: 1;
  }
}
