.notification {
  padding: 4px;
  border-radius: 14px;
  background: var(--fill);
}

.notification-header,
.notification-actions {
  display: flex;
  align-items: flex-start;
}

.notification-header button,
.notification-actions button {
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.notification-header button:hover,
.notification-actions button:hover {
  background: var(--card);
}

.notification-content {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-line;
}

.notification-actions {
  flex-wrap: wrap;
  color: var(--brand-text);
  font-size: 13px;
  font-weight: 600;
}

.notification form {
  padding: 0 10px 8px;
}
