// Plays ffmpeg's three parts, for tests that may need only Node. It encodes nothing.
import { connect, Socket } from "node:net";

const args = process.argv.slice(2);
const quit = () => process.exit(1);

function encode() {
  const [video] = [3, 4, 5].map((fd) => new Socket({ fd }).resume());
  video
    .on("close", quit)
    .once("data", () =>
      setInterval(() => process.stdout.write(Buffer.alloc(40_000)), 100),
    );
}

function push() {
  const key = args[args.indexOf("-rtmp_playpath") + 1];
  const socket = connect(Number(new URL(args.at(-1)).port), "127.0.0.1");
  socket.on("close", quit).write(key);
  socket.once("data", (answer) => {
    if (String(answer) !== "ok") return process.stderr.write(answer);
    process.stdout.write("progress=continue\n");
    process.stdin.pipe(socket);
  });
}

if (args.includes("-encoders")) process.stdout.write("libx264");
else if (args.includes("flv")) process.stdin.once("data", push).on("end", quit);
else encode();
