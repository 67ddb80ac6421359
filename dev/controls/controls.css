#controls {
  width: 370px;
  height: var(--phone-height);
  overflow-y: auto;
  scrollbar-width: thin;
  font:
    14px / 1.4 DMSans-Regular,
    sans-serif;
  color: #0e1b22;

  h1 {
    margin: 0;
    font: 22px DMSans-ExtraBold;
  }

  p {
    margin: 4px 0;
    color: #4a5965;
    white-space: pre-wrap;
  }

  fieldset {
    min-width: 0;
    margin: 12px 0 0;
    padding: 12px 16px;
    border: 0;
    border-radius: 16px;
    background: #ffffff;
  }

  legend {
    float: left;
    width: 100%;
    padding: 0 0 4px;
    font-family: DMSans-Bold;
  }

  label {
    clear: both;
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 34px;
  }

  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    width: 190px;
    padding: 4px 8px;
    border: 1px solid #e3e9ec;
    border-radius: 8px;
    background: #f6f8f9;
    font: inherit;
    font-size: 13px;
    color: inherit;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: #007c78;
  }

  button {
    margin: 6px 6px 0 0;
    padding: 7px 12px;
    border: 0;
    border-radius: 10px;
    background: #e3f6f4;
    font: 13px DMSans-Bold;
    color: #006b67;
    cursor: pointer;
  }

  button:hover {
    background: #cdeeea;
  }
}
