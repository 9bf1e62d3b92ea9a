.auth-page {
  background: radial-gradient(
    90% 70% at 50% 0%,
    var(--brand-highlight),
    var(--brand)
  );
  display: grid;
  gap: 20px;
  min-height: 100vh;
  place-content: center;
  place-items: center;
}
.auth-card {
  background: var(--surface);
  border-radius: 16px;
  box-shadow: var(--shadow-dialog);
  display: grid;
  gap: 20px;
  overflow-wrap: anywhere;
  padding: 32px;
  width: 400px;
}
.auth-card h1 {
  font-size: 22px;
  line-height: 30px;
}
.auth-card .button,
.auth-card .control {
  height: 38px;
}
.auth-form {
  display: grid;
  gap: 14px;
}
