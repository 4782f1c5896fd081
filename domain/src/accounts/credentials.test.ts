import { expect, it } from "vitest";
import { emailSchema, signInSchema, signUpSchema } from "./credentials";

it.each(["maya@example.com", "  maya@example.com\n", "Maya@Example.COM"])(
  "reads the e-mail address %j in lower case without spaces",
  (text) => {
    expect(emailSchema.parse(text)).toBe("maya@example.com");
  },
);

it.each(["o'brien@example.com", "maya+hoa@mail.example.co.uk"])("accepts %s", (email) => {
  expect(emailSchema.parse(email)).toBe(email);
});

it.each(["", "maya", "maya@", "maya chen@example.com"])("refuses the e-mail address %j", (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

it("keeps the spaces of a password", () => {
  expect(signInSchema.parse({ email: "a@example.com", password: " a " }).password).toBe(" a ");
});

it("refuses a new password of 7 characters", () => {
  expect(signUpSchema.safeParse({ email: "a@example.com", password: "1234567" }).success).toBe(
    false,
  );
});
