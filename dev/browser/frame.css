body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: #dce3ec;
  color: #12202f;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone {
  width: min(390px, 100vw - 20px);
  height: min(844px, 100vh - 36px);
  border: 10px solid #071e38;
  border-radius: 48px;
  background: #071e38;
}

#controls {
  box-sizing: border-box;
  width: 340px;
  height: min(864px, 100vh - 16px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
}

#controls h1 {
  margin: 0;
  font-size: 18px;
}

#controls p {
  margin: 4px 0 12px;
  color: #526274;
}

#controls details {
  padding: 10px 0;
  border-top: 1px solid #dce3ec;
}

#controls summary {
  font-weight: 600;
  cursor: pointer;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 8px;
}

#controls select,
#controls button {
  padding: 6px 10px;
  border: 1px solid #8493a5;
  border-radius: 8px;
  background: #f3f6fa;
  font: inherit;
}

#controls select {
  width: 150px;
}

#controls button {
  margin: 8px 8px 0 0;
  cursor: pointer;
}

#controls ol {
  margin: 8px 0 0;
  padding: 0;
  list-style: none;
  color: #526274;
  overflow-wrap: anywhere;
}
