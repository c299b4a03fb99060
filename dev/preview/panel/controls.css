:where(.workbench) {
  button {
    padding: 5px 10px;
    border: 1px solid #d1d5db;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
    font-weight: 500;
    white-space: nowrap;
    cursor: pointer;

    &:where(:hover) {
      border-color: #93b4f5;
      background: var(--tint);
    }
  }

  b {
    display: block;
    overflow: hidden;
    font-weight: 600;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    display: block;
    color: var(--secondary);
    font-size: 12px;
    font-weight: 400;
    line-height: 16px;
  }

  :focus-visible,
  .choice label:has(:focus-visible) {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
}

.icon {
  font: 1em / 1 FontAwesome;

  button > & {
    margin-right: 2px;
    color: var(--secondary);
  }
}

.link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary-text);
}

.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}

.danger {
  border-color: #b91c1c;
  background: #fee8e8;
  color: #b91c1c;
}

.actions {
  display: flex;
  gap: 6px;

  > * {
    flex: auto;
  }

  > button {
    padding-inline: 6px;
  }
}

.choice {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: #e9ebef;

  label {
    position: relative;
    flex: auto;
    padding: 4px 6px;
    border-radius: 7px;
    color: var(--secondary);
    font-weight: 500;
    text-align: center;

    &:has(:checked) {
      background: #fff;
      box-shadow: 0 1px 3px #11182726;
      color: var(--primary-text);
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;

  input {
    width: 36px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) 0 / 20px
      no-repeat #9ca3af;
    appearance: none;
    cursor: inherit;
    transition: background 0.15s;

    &:checked {
      background-color: var(--primary);
      background-position: 16px;
    }
  }
}
