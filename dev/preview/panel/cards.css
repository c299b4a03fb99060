.card,
.tour {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 9px;
  padding: 14px;
  border-radius: 14px;

  h2 {
    flex: 1;
    margin: 0;
    font-size: 14px;
    font-weight: 650;
  }
}

.card {
  background: #fff;
  box-shadow: 0 1px 3px #11182714;

  > header {
    display: flex;
    align-items: center;
    gap: 8px;

    > .icon {
      width: 24px;
      border-radius: 7px;
      background: var(--tint);
      color: var(--primary);
      line-height: 24px;
      text-align: center;
    }
  }

  h3,
  p {
    margin: 0;
    color: var(--secondary);
    font-size: 12px;
  }

  h3 {
    padding-top: 10px;
    border-top: 1px solid var(--border);
    font-size: 11px;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }
}

.tour {
  background: #e6effe;
  color: #1e3a8a;

  ol {
    display: grid;
    gap: 4px;
    margin: 0;
    padding-left: 18px;
  }
}

.alert {
  margin: 0;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fee8e8;
  color: #b91c1c;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;

  button {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 6px 8px;
    border-radius: 10px;
    text-align: left;
  }
}

.avatar {
  flex: 0 0 30px;
  border-radius: 50%;
  background: #e6effe;
  color: var(--primary-text);
  font-size: 11px;
  font-weight: 700;
  line-height: 30px;
  text-align: center;

  &.supervisor {
    background: #dcf7ea;
    color: #046c4e;
  }

  &.admin {
    background: #ede9fe;
    color: #5b21b6;
  }
}

.coordinates {
  width: 140px;
  padding: 2px 8px;
  border: 1px solid #d1d5db;
  border-radius: 7px;
  background: #f9fafb;
  font: inherit;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  text-align: center;

  &:invalid {
    border-color: #b91c1c;
  }
}

.small-map {
  position: relative;
  height: clamp(120px, 100vh - 660px, 240px);
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: 10px;

  > small {
    position: absolute;
    inset: auto 6px 6px auto;
    padding: 1px 8px;
    border-radius: 999px;
    background: #fff;
    pointer-events: none;
  }
}

.position {
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 0 0 8px #2563eb30;
}

.rows {
  display: grid;
  gap: 8px;
  max-height: 142px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.referral {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto auto;
  align-items: center;
  gap: 6px;

  button {
    padding-block: 3px;
    text-transform: capitalize;
  }

  .approve {
    color: #046c4e;
  }

  .decline {
    color: #b91c1c;
  }
}

.count {
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
}

.mail {
  padding-top: 9px;
  border-top: 1px solid var(--border);

  summary {
    display: block;
    cursor: pointer;
  }

  pre {
    margin: 8px 0 0;
    padding: 10px;
    border-radius: 8px;
    background: #f3f4f6;
    font: inherit;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}
