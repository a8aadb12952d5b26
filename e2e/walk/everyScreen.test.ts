import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";
import { PATRON_STOPS } from "./patronStops";
import { SERVICE_STOPS } from "./serviceStops";
import { STAFF_STOPS } from "./staffStops";

const ROUTES = join(import.meta.dirname, "../../client/src/routes");

const membersOf = (type: ts.TypeNode): ts.TypeElement[] =>
  ts.isIntersectionTypeNode(type)
    ? type.types.flatMap(membersOf)
    : ts.isTypeLiteralNode(type)
      ? [...type.members]
      : [];

/** The routes import React Native, which Node cannot load, so their `…Params` types are read. */
const routesIn = (file: string) =>
  ts
    .createSourceFile(file, readFileSync(join(ROUTES, file), "utf8"), ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith("Params"))
    .flatMap(({ type }) => membersOf(type).map(({ name }) => name?.getText()));

test("the walk stops at every screen that the routes declare", () => {
  const declared = readdirSync(ROUTES, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".ts"))
    .flatMap(routesIn)
    .filter((name) => name !== "Tabs");
  const walked = Object.keys({ ...PATRON_STOPS, ...SERVICE_STOPS, ...STAFF_STOPS });
  expect(walked.sort()).toEqual(declared.sort());
});
