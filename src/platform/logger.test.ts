import { logger } from "./logger";

const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});

test("an error is logged by name and code, without its message or its cause's", () => {
  const cause = Object.assign(new TypeError("Lena loves ceramics"), { code: "ERR_SQLITE" });

  logger.logError("saveNote", new Error("Failed query\nparams: Met Lena\n    at the gym", { cause }));

  expect(consoleError).toHaveBeenLastCalledWith(
    "saveNote failed: Error, caused by TypeError (code=ERR_SQLITE)",
  );
});

test("a thrown string is not logged", () => {
  logger.logError("saveNote", "Met Lena");

  expect(consoleError).toHaveBeenLastCalledWith("saveNote failed: string");
});
