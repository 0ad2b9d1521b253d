/* SimulatorFrame sets one custom property for each colour of the app's theme. */
.simulator {
  --control-height: 44px;
  background: var(--surface);
  color: var(--onSurface);
  font-size: 14px;
  line-height: 20px;
}
.simulator * {
  box-sizing: border-box;
  margin: 0;
}
.simulator :is(strong, button, a, legend, .field > span, .segments label) {
  font:
    14px/20px NunitoBold,
    system-ui,
    sans-serif;
}
.simulator small {
  color: var(--onSurfaceVariant);
  font-size: 12px;
  line-height: 16px;
}
.simulator kbd {
  font: inherit;
  user-select: all;
}
.simulator :is(summary, button, select, input) {
  cursor: pointer;
}
.simulator :is(:focus-visible, .segments label:has(:focus-visible)) {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.simulator summary {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 12px;
  height: var(--control-height);
  padding: 0 16px;
  background: var(--inverseSurface);
  color: var(--inverseOnSurface);
}
.simulator summary small {
  flex: 1;
  color: inherit;
  text-align: right;
}
.simulator summary::after {
  content: '';
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 2px 0 0 2px;
  transform: translateY(2px) rotate(45deg);
}
.simulator [open] summary::after {
  transform: translateY(-2px) rotate(225deg);
}
.simulator section {
  display: grid;
  gap: 10px;
  padding: 12px 16px;
}
.simulator .next-step {
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}
.simulator [role='alert'] {
  color: var(--error);
}
.simulator :is(button, a) {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: var(--control-height);
  border: 1px solid transparent;
  border-radius: 22px;
  background: var(--primary);
  color: var(--onPrimary);
  text-decoration: none;
}
.simulator :is(button.outlined, a) {
  border-color: var(--outline);
  background: var(--surface);
  color: var(--primary);
}
.simulator :is(button:enabled, a):is(:hover, :active) {
  filter: brightness(0.94);
}
.simulator button:disabled {
  opacity: 0.45;
  cursor: default;
}
.simulator fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.simulator :is(legend, .field > span) {
  display: block;
  padding: 0 0 4px;
}
.simulator select {
  width: 100%;
  height: var(--control-height);
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.simulator .segments {
  display: flex;
  border-radius: 12px;
  background: var(--surfaceVariant);
}
.simulator .segments label {
  position: relative;
  flex: auto;
  padding: 0 8px;
  line-height: var(--control-height);
  border-radius: 12px;
  color: var(--onSurfaceVariant);
  text-align: center;
  white-space: nowrap;
}
.simulator .segments label:has(:checked) {
  background: var(--primary);
  color: var(--onPrimary);
}
.simulator .segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}
.simulator .presented-code {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  text-align: center;
}
.simulator .presented-code button {
  margin-bottom: 6px;
}
.simulator .qr-code {
  display: grid;
  place-items: center;
  width: 113px;
  height: 113px;
  border: 1px solid var(--outlineVariant);
  border-radius: 7px;
}
.simulator .qr-code canvas {
  zoom: 0.5;
}
.simulator .switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 36px;
}
.simulator .switch input {
  appearance: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--outline);
  transition: background 120ms;
}
.simulator .switch input:checked {
  background-color: var(--primary);
  background-position: right;
}
.simulator .links {
  border-top: 1px solid var(--outlineVariant);
  text-align: center;
}
.simulator nav {
  display: flex;
  gap: 8px;
}
@media (pointer: coarse) {
  .simulator {
    --control-height: 48px;
  }
  .simulator .switch {
    height: var(--control-height);
  }
}
