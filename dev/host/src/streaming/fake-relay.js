// A relay with no WebRTC, for tests that move the clock. Each offer counts as
// media arriving just then, and the offers "crash" and "flood" do as they say.
let output;

process.on("disconnect", () => process.exit());
process.on("message", ({ kind, offerId, sdp }) => {
  if (kind !== "offer") return;
  if (sdp === "crash") process.exit(1);
  process.send({ kind: "flowing" });
  process.send({ kind: "answer", offerId, sdp: JSON.stringify(process.env) });

  const chunk = Buffer.alloc(sdp === "flood" ? 100_000 : 188);
  clearInterval(output);
  output = setInterval(() => process.stdout.write(chunk), 20);
});
