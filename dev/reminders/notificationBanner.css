.notification-banner {
  position: fixed;
  inset: 28px 10px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f3f6fa;
  box-shadow: 0 6px 24px rgb(7 30 56 / 40%);
  color: #12202f;
  font:
    15px/1.35 system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}

.notification-banner small {
  color: #526274;
}
