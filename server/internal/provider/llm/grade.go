package llm

import (
	"context"

	"ringside/server/internal/provider"
)

var gradeSchema = newObjectSchema(
	field{"feedback", textSchema}, field{"score", scoreSchema}, field{"betterResponse", textSchema},
)

// GradeResponse implements provider.Analyst.
func (a *Analyst) GradeResponse(ctx context.Context, request provider.GradeRequest) (provider.Grade, error) {
	p := prompt{
		name: "grade", schema: gradeSchema,
		system: renderTemplate("grade.system", request), user: renderTemplate("grade.user", request),
	}
	var grade provider.Grade
	if err := a.requestReply(ctx, p, &grade); err != nil {
		return provider.Grade{}, err
	}
	return grade, nil
}
