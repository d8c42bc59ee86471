import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const BUILD_SCRIPT = path.join(
  path.dirname(require.resolve("expo-widgets/package.json")),
  "scripts/build-bundle.mjs"
);

function buildRuntimeSource() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "widget-runtime-"));
  const outputFile = path.join(outputDirectory, "runtime.js");
  try {
    const env = { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://queueside.test" };
    execFileSync(process.execPath, [BUILD_SCRIPT, PROJECT_DIRECTORY, "ios", outputFile], {
      env,
      stdio: "pipe"
    });
    return readFileSync(outputFile, "utf8");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Builds the script that expo-widgets runs in the iOS extension, and returns a renderer of `layout` in it. */
export function createWidgetRenderer(layout) {
  const context = vm.createContext({ console });
  vm.runInContext(buildRuntimeSource(), context);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
  return (props, environment = {}) => {
    // The test's own Date has the fake clock.
    context.Date = Date;
    return JSON.parse(
      JSON.stringify(context.__expoWidgetRender(props, { colorScheme: "dark", ...environment }))
    );
  };
}

export function listNodes(node) {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  return node?.type ? [node, ...listNodes(node.props.children)] : [];
}

/** The text of each Text view in order. A countdown reads `[timer 10:03]`, and a clock time `[10:03]`. */
export function listTexts(node) {
  if (Array.isArray(node)) return node.flatMap(listTexts);
  if (!node?.type) return [];
  const { text = "", date, timerInterval, children } = node.props;
  if (node.type !== "TextView") return listTexts(children);
  const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);
  if (timerInterval) return [`[timer ${formatTime(timerInterval.upper)}]`];
  return [date ? `[${formatTime(date)}]` : text + listTexts(children).join("")];
}
