:root {
  color-scheme: light dark;

  --background: light-dark(#f4f7f5, #0b1220);
  --surface: light-dark(#ffffff, #141d2d);
  --surface-muted: light-dark(#eef2f0, #1d283a);
  --surface-hover: light-dark(#f7faf8, #182234);
  --border: light-dark(#e1e7e4, #263247);
  --border-strong: light-dark(#c9d2ce, #38465f);
  --control-border: #7c8893;
  --text: light-dark(#0b1c2d, #f5f8fa);
  --text-secondary: light-dark(#56636f, #a2aebd);
  --primary: light-dark(#0a6a4b, #3dd6a0);
  --on-primary: light-dark(#ffffff, #04281c);
  --primary-container: light-dark(#e5f3ec, #11332d);
  --info: light-dark(#1d4f9c, #9cc2ff);
  --info-container: light-dark(#e8f0fc, #172b4d);
  --warning: light-dark(#8a4b00, #ffc46b);
  --warning-container: light-dark(#fff2dc, #3a2c12);
  --error: light-dark(#c22b2b, #ff8a8a);
  --error-container: light-dark(#fdecec, #3d1b20);
  --accent: #e2bf62;
  --on-accent: #0b1c2d;
  --brand: light-dark(#053b2b, #04231b);
  --brand-raised: light-dark(#0d5039, #0b3a2c);
  --brand-highlight: light-dark(#0a6a4b, #0a4a37);
  --on-brand: #ffffff;
  --on-brand-secondary: #b5d3c7;
  --backdrop: rgb(4 12 20 / 55%);

  --shadow-control: 0 1px 2px rgb(11 28 45 / 7%);
  --shadow-dialog: 0 24px 64px rgb(4 12 20 / 30%);
  --radius-control: 8px;
  --radius-panel: 12px;
}
