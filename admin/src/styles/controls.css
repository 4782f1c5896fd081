.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
}

.stack {
  display: grid;
  gap: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
}

.button {
  display: inline-grid;
  place-items: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  background: var(--danger-surface);
  color: var(--on-danger-surface);
}

.button[aria-busy="true"] > span {
  grid-area: 1 / 1;
  opacity: 0;
}

.button[aria-busy="true"]::after {
  content: "";
  grid-area: 1 / 1;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font-family: inherit;
  font-size: 1rem;
  outline-offset: -1px;
  resize: vertical;
}

.field [aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error-message {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 500;
}

.chip {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

:is(.chip, svg).primary {
  background: var(--primary-tint);
  color: var(--primary);
}

.chip.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

:is(.chip, svg).danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.badge {
  min-width: 22px;
  padding: 2px 7px;
  border-radius: 11px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.75rem;
  text-align: center;
  white-space: nowrap;
}

dialog {
  width: 440px;
}

dialog::backdrop {
  background: var(--overlay);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin-inline: auto;
  padding: 14px 20px;
  border-color: var(--primary);
  box-shadow: 0 8px 24px var(--shadow);
  font-weight: 600;
}

.skeleton {
  height: 200px;
  animation: pulse 700ms infinite alternate;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
