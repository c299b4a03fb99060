.workbench {
  --primary: #2563eb;
  --primary-text: #1d4ed8;
  --tint: #eff6ff;
  --border: #e5e7eb;
  --secondary: #4b5563;

  display: flex;
  height: 100%;
  font-size: 13px;
  line-height: 18px;
}

.stage {
  position: relative;
  flex: 1;
  padding: 8px;
  overflow: clip;
  background:
    radial-gradient(70% 24% at 12% 100%, #b9cff5 99.6%, transparent),
    radial-gradient(85% 38% at 88% 100%, #cbdcf9 99.7%, transparent),
    linear-gradient(#f1f6ff, #dbe7fc);
}

.handsets {
  --corner: 44px;

  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  gap: 30px;
  translate: -50% -50%;

  &:not(.phone) {
    --corner: 18px;
  }
}

.handset {
  display: grid;
  justify-items: center;
  gap: 10px;

  > button {
    min-height: 28px;
    padding: 0 16px;
    border-radius: 999px;
  }
}

.screen {
  position: relative;
  overflow: clip;
  border: 10px solid #0f172a;
  border-radius: calc(var(--corner) + 10px);
  background: #0f172a;
  box-shadow:
    0 0 0 1.5px #475569,
    0 28px 56px -12px #1e3a8a66;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.status-bar,
.home-bar {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  pointer-events: none;
}

.status-bar {
  top: 0;
  gap: 8px;
  padding: 0 16px;
  font-size: 12px;
  font-weight: 600;

  span {
    flex: 1;
  }

  .phone & {
    padding: 0 28px 0 38px;
    font-size: 15px;

    &::after {
      content: '';
      position: absolute;
      inset: 9px calc(50% - 50px) 7px;
      border-radius: 999px;
      background: #0f172a;
    }
  }
}

.home-bar {
  bottom: 0;

  &::after {
    content: '';
    width: 124px;
    height: 4px;
    margin: auto;
    border-radius: 2px;
    background: #0f172a;
  }
}

.panel {
  display: grid;
  grid-template-columns: 364px;
  align-content: start;
  align-items: start;
  gap: 12px;
  padding: 0 16px 16px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  scrollbar-gutter: stable;
  scrollbar-width: thin;

  > header {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
    row-gap: 12px;
    padding-top: 16px;
  }
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;

  h1 {
    margin: 0;
    font-size: 17px;
    line-height: 22px;
  }
}

@media (min-width: 1240px) {
  [data-roomy='true'] .panel {
    grid-template-columns: 364px 364px;
  }
}

@media (min-width: 1760px) {
  .panel {
    grid-template-columns: 364px 364px;
  }
}

/* A window made narrow shows the bare app too, without restarting it. */
@media (max-width: 859px) {
  .panel,
  .status-bar,
  .home-bar,
  .handset > button,
  .handset[data-chosen='false'] {
    display: none;
  }

  .handsets {
    scale: none !important;
  }

  .screen {
    width: 100vw !important;
    height: 100dvh !important;
    border: 0;
    border-radius: 0;
  }
}
