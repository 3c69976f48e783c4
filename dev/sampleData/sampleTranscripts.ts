export const SAMPLE_TRANSCRIPTS = {
  "First meeting": "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics",
  "Catch-up": "Talked to Lena again, she's flying to Lisbon on the 20th",
  Detailed:
    "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics. She's a night nurse, flying to Lisbon on the 20th. I'll send her the podcast by Friday.",
  Unpunctuated:
    "um so i met priya nair at sam's wedding she's really into birdwatching she turns 30 on saturday and i need to send her the photos tomorrow",
  "No name": "Lovely chat on the train about growing tomatoes on a balcony",
  Silence: "",
};
