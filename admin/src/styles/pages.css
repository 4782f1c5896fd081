.auth-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 7vh 16px 0;
  background: var(--auth-background);
}

.auth-brand {
  display: grid;
  justify-items: center;
}

.auth-brand strong {
  margin-top: 12px;
  font-size: 1.625rem;
  letter-spacing: -0.02em;
}

.auth-card {
  display: grid;
  gap: 16px;
  width: min(100%, 400px);
}

.auth-card h1 {
  font-size: 1.1875rem;
  letter-spacing: 0;
}

.auth-card .button {
  min-height: 54px;
  border-radius: 16px;
}

.auth-art {
  width: min(100%, 480px);
  margin-top: auto;
  mask-image: linear-gradient(to right, transparent, black 5%, black 95%, transparent);
}

.dashboard {
  display: grid;
  grid-template-columns: 272px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 24px 16px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.3;
}

.sidebar p {
  font-size: 0.8125rem;
}

nav {
  display: grid;
  gap: 4px;
}

nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

nav a:hover {
  background: var(--surface-muted);
}

nav a[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}

.account {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

.dashboard main {
  width: min(100%, 920px);
  margin-inline: auto;
  padding: 40px 32px 96px;
}

.list {
  display: grid;
  gap: 12px;
  margin-top: 24px;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: space-between;
  gap: 8px 16px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 12px 24px;
}

.facts dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
}

blockquote {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface-muted);
  white-space: pre-wrap;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.photo {
  display: grid;
  place-items: center;
  width: 160px;
  height: 120px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface-muted);
  font-size: 0.8125rem;
}

.photo img {
  width: inherit;
  height: inherit;
  object-fit: cover;
}

.list-message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 64px 16px;
  text-align: center;
}

.list-message svg {
  width: 96px;
  margin-bottom: 8px;
  padding: 24px;
  border-radius: 50%;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (max-width: 760px) {
  .dashboard {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 16px;
    height: auto;
    padding: 16px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  nav {
    order: 1;
    grid-template-columns: 1fr 1fr;
    width: 100%;
    font-size: 0.8125rem;
  }

  .account p {
    display: none;
  }

  .dashboard main {
    padding: 24px 16px 96px;
  }
}
