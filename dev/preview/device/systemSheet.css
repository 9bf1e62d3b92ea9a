.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 20px 42px;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    15px/21px Inter-Regular,
    system-ui,
    sans-serif;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-sheet h2 {
  margin: 0;
  font-size: 17px;
  text-align: center;
}

.system-sheet p {
  margin: 16px 0 0;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.system-sheet a,
.system-sheet button {
  display: block;
  width: 100%;
  margin-top: 10px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: #0057c2;
  font: inherit;
  line-height: 52px;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
