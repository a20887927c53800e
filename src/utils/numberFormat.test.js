import { createNumberFormatters } from './numberFormat';

const english = createNumberFormatters('en');
const french = createNumberFormatters('fr');

test('puts the euro sign first in English', () => {
  expect(english.formatEuros(1082.4)).toBe('€1,082.40');
});

test('puts the euro sign last in French, with no-break spaces', () => {
  expect(french.formatEuros(1082.4)).toBe('1\u00A0082,40\u00A0€');
});

test('rounds half a cent up although its binary value is lower', () => {
  expect(english.formatEuros(1.005)).toBe('€1.01');
});

test('puts the minus sign before the euro sign', () => {
  expect(english.formatEuros(-9.5)).toBe('−€9.50');
});

test('gives no sign to an amount that rounds to zero', () => {
  expect(english.formatEuros(-0.001)).toBe('€0.00');
});

test('signs a positive percentage on request', () => {
  expect(english.formatPercent(0.12, { isSigned: true })).toBe('+12%');
});

test('does not group the digits of an input value', () => {
  expect(french.formatDecimalInput(1500.5)).toBe('1500,5');
});
