import { addTeam, EMPTY_FOLLOWING } from "@/utilities/teams/following";

const followTeams = (teamNumbers) =>
  teamNumbers.reduce((following, team) => addTeam(following, team, new Date()), EMPTY_FOLLOWING);

test("the first six teams get six different colors", () => {
  const colors = followTeams([1, 2, 3, 4, 5, 6]).teams.map((team) => team.color);

  expect(new Set(colors).size).toBe(6);
});

test("following a team twice lists it once", () => {
  expect(followTeams([254, 254]).teams).toHaveLength(1);
});
