:root {
  color-scheme: light dark;
  font:
    14px/20px 'Figtree-Regular',
    sans-serif;
  color: light-dark(#2b3448, #d5dae6);
  background: light-dark(#e9ecf4, #07090f);
}
body {
  margin: 0;
}
#root {
  display: flex;
  justify-content: safe center;
  align-items: safe center;
  gap: 40px;
  min-height: 100dvh;
  padding: 24px;
  box-sizing: border-box;
}
iframe {
  flex: none;
  border: 0;
  border-radius: 36px;
  box-shadow:
    0 0 0 1px light-dark(#cfd5e2, #2c3447),
    0 20px 60px #0002;
}
details {
  flex: none;
  width: 290px;
  padding: 16px 20px;
  border-radius: 16px;
  background: light-dark(#fff, #171c28);
}
summary,
h2 {
  font: 15px/22px 'Figtree-Bold';
  color: light-dark(#111827, #f3f5fa);
}
summary {
  cursor: pointer;
}
h2 {
  margin: 18px 0 6px;
}
p {
  margin: 8px 0;
  font-size: 13px;
  line-height: 18px;
  color: light-dark(#5c657b, #9aa4ba);
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 32px;
}
select,
button {
  font: inherit;
  color: inherit;
  border-radius: 8px;
}
select {
  width: 160px;
  padding: 4px;
  border: 1px solid light-dark(#dfe2ea, #2c3447);
  background: inherit;
}
input {
  accent-color: #3e5de7;
}
button {
  display: block;
  width: 100%;
  margin-top: 6px;
  padding: 7px 12px;
  border: 0;
  text-align: left;
  cursor: pointer;
  font-family: 'Figtree-SemiBold';
  color: light-dark(#2c48d4, #bcc9ff);
  background: light-dark(#e3e9ff, #26305a);
}

@media (max-width: 780px) {
  #root {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  details {
    position: fixed;
    top: 0;
    left: 50%;
    translate: -50%;
    max-height: 85dvh;
    overflow: auto;
    border-radius: 0 0 12px 12px;
    box-shadow: 0 2px 16px #0003;
  }
  details:not([open]) {
    width: auto;
    padding: 0 12px;
  }
  details:not([open]) summary {
    font-size: 12px;
    line-height: 20px;
  }
}
