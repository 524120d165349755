import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { UserFacingError } from "@/lib/errors"

import { evaluateExpression } from "./expression"

const inDegrees = text => evaluateExpression(text, "deg")
const inRadians = text => evaluateExpression(text, "rad")
const gives = (cases, evaluate = inDegrees) =>
  test.each(Object.entries(cases))("%s gives %s", (text, result) => {
    expect(evaluate(text)).toBe(result)
  })

describe("precedence", () =>
  gives({
    "0.1+0.2": "0.3",
    "-2^2": "-4",
    "2^3^2": "512",
    "2^-1*3": "1.5",
    "(-2)^3": "-8",
    "-3!": "-6",
    "2^3!": "64",
    "8 − 6 ÷ 3 × 2": "4",
    "-0": "0",
  }))

describe("shorthand", () =>
  gives({
    "3(4+5)": "27",
    "6/2(1+2)": "9",
    "5e-3": "0.005",
    "2E+3": "2000",
    "2e": "5.4365636569180904707205749427053",
    "2π/pi": "2",
    "2√9+1": "7",
    "√√16": "2",
    "SIN 30": "0.5",
    "sin(30)^2": "0.25",
    "1,000+५": "1005",
  }))

describe("percent", () =>
  gives({
    "100+10%": "110",
    "200*10%": "20",
    "100+10%-10%": "99",
    "100+-10%": "90",
    "100/10%": "1000",
    "50%": "0.5",
    "100+(10%)": "100.1",
    "100+10%*2": "100.2",
  }))

describe("exact values", () =>
  gives({
    "sin(360)": "0",
    "cos(-270)": "0",
    "sin(30)-0.5": "0",
    "sin(100!)": "0",
    "1/3*3-1": "0",
    "sqrt(2)^2-2": "0",
    "asin(1/3*3)": "90",
    "acos(-0.5)": "120",
    "log(1000)!": "6",
    "ln(exp(abs(-2)))": "2",
    "(-1)^(10^30+1)": "-1",
    "25!": "15511210043330985984000000",
  }))

describe("cancellation and huge angles", () =>
  gives(
    {
      "1e500+1-1e500": "1",
      "cos(1e-100)-1": "-5e-201",
      "ln(1+1e-500)": "1e-500",
      "sqrt(1e200+1)-1e100": "5e-101",
      "(1+1e-50)^1e50": "2.7182818284590452353602874713527",
      "sin(pi)": "0",
      "sin(3.141592653589793)": "2.3846264338327950288419716939937e-16",
      "cos(1e22)": "0.52321478539513894549759447338471",
    },
    inRadians
  ))

test.each(
  Object.entries({
    "divide by zero": ["1/0", "0^-1", "1/(1/3*3-1)", "1/sin(180)"],
    tangent: ["tan(270)", "tan(-90)"],
    "square root": ["sqrt(-1)"],
    "whole power": ["(-8)^(1/3)"],
    logarithm: ["ln(0)", "log(-1)"],
    "−1 to 1": ["asin(2)", "acos(1+1e-60)"],
    factorial: ["2.5!", "(-1)!"],
    "too large": ["9^9^9", "3249!", "1e9!", "exp(1e9)", "1e99999999999999999999"],
    "close to zero": ["9^-9^9", "1e-99999999999999999999"],
    "too many digits": ["1+1e-2000-1", "3248!/3248!+".repeat(100) + "1"],
    missing: ["2+", "*2", "2 3", "()", "sin"],
    brackets: ["(1", "1)+(2"],
    "straight after log": ["log2(8)"],
    "one number": ["log(8,2)"],
    "out of place": ["1.2.3", "."],
    "isn’t a number": ["sinh(1)", "constructor", "1@2", "NaN"],
    "Enter a calculation": [" "],
    "2,000 characters": ["1+".repeat(1000) + "1"],
  })
)("names the fault: %s", (message, texts) => {
  for (const text of texts) expect(() => inDegrees(text), text).toThrow(message)
})

test("a pole is found in radians too", () => {
  expect(() => inRadians("tan(3π/2)")).toThrow("tangent")
})

test("the longest and deepest expressions are read", () => {
  expect(inDegrees("(".repeat(999) + "1" + ")".repeat(999))).toBe("1")
  expect(inDegrees("1+".repeat(999) + "1")).toBe("1000")
})

test("functions agree with floating point as far as it goes", () => {
  const names = fc.constantFrom("sin", "cos", "tan", "asin", "acos", "atan", "exp")
  fc.assert(
    fc.property(names, fc.integer({ min: -1024, max: 1024 }), (name, step) => {
      const x = step / (name === "asin" || name === "acos" ? 1024 : 64)
      const expected = Math[name](x)
      const miss = Math.abs(Number(inRadians(`${name}(${x})`)) - expected)
      expect(miss).toBeLessThanOrEqual(Math.abs(expected) * 1e-15)
    })
  )
})

test("any run of keys gives a number or a named error", () => {
  const key = fc.constantFrom(..."0129.+-*/^%!()√πe", "sin(", "tan", "ln(", "acos(")
  fc.assert(
    fc.property(fc.array(key, { maxLength: 8 }), keys => {
      let result
      try {
        result = inDegrees(keys.join(""))
      } catch (error) {
        return error instanceof UserFacingError
      }
      return /^-?\d+(\.\d+)?(e[+-]\d+)?$/.test(result)
    }),
    { numRuns: 2000 }
  )
})
