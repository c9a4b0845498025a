/* These dialogs replace the operating system's, so they do not use the app's theme. */
.system-dialog {
  --accent: light-dark(#0060df, #6db2ff);
  --fill: light-dark(#f2f2f7, #2c2c2e);
  --secondary-text: light-dark(#636366, #aeaeb2);

  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: 16px 16px 0 0;
  outline: none;
  background: light-dark(#fff, #1c1c1e);
  font:
    16px/1.4 system-ui,
    sans-serif;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  form {
    display: flex;
    flex-direction: column;
    gap: 14px;
  }

  h2 {
    margin: 0;
    font-size: 18px;
  }

  p,
  label,
  small {
    margin: 0;
    color: var(--secondary-text);
    font-size: 14px;
  }

  input,
  textarea,
  a,
  button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    min-height: 44px;
    padding: 11px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--fill);
    font:
      16px/1.4 system-ui,
      sans-serif;
    resize: none;

    &:focus-visible {
      outline: 2px solid var(--accent);
    }
  }

  label > * {
    margin-top: 4px;
  }

  a,
  button {
    color: var(--accent);
    overflow-wrap: anywhere;
    text-decoration: none;
    cursor: pointer;
  }

  small {
    display: block;
  }

  /* The first button is the form's default action, and is drawn last. */
  footer {
    display: flex;
    flex-direction: row-reverse;
    gap: 8px;
  }

  button:first-child {
    background: #0060df;
    color: #fff;
  }
}
