/* Dialogs are portals into the body, so the body itself is the phone-sized view. */
@media (min-width: 501px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #cbd5e1;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
    contain: paint;
  }
}
